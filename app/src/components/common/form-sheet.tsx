import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import type { ButtonVariant } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { toast } from '@/components/ui/toast';
import type { ZodForm } from '@/hooks/use-zod-form';

import { SendingFooter } from './sending-footer';

interface FormSheetProps<In extends FieldValues, Out> {
  /** The action's name, used for both the heading and the button. */
  title: string;
  done: string;
  form: ZodForm<In, Out>;
  save: (values: Out) => Promise<unknown>;
  onClose: () => void;
  variant?: ButtonVariant;
  testID: string;
  children: ReactNode;
}

export function FormSheet<In extends FieldValues, Out>(props: FormSheetProps<In, Out>): ReactNode {
  const { done, form, save, variant, ...sheet } = props;
  const { isDirty } = useFormState({ control: form.control });
  const submit = form.submit(async (values) => {
    await save(values);
    toast.success(done);
    sheet.onClose();
  });
  return (
    <Sheet
      {...sheet}
      open
      dirty={isDirty}
      footer={
        <SendingFooter form={form} variant={variant} submitLabel={sheet.title} onSubmit={submit} />
      }
    />
  );
}
