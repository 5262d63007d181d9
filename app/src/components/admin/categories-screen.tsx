import { organisationApi } from '@safety/domain/organisations/api';
import { categoryName, DEFAULT_CATEGORIES } from '@safety/domain/organisations/categories';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EditorScreen } from '@/components/common/editor-screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choices';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';
import { useStructure } from '@/hooks/use-structure';
import { useLanguage } from '@/lib/i18n';

const categories = organisationApi.update.body.shape.categories.unwrap();
const schema = z.object({ categories, own: z.string().trim() });

export function CategoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const structure = useStructure();
  const stored = structure.data?.categories ?? [];
  const form = useEditForm(schema, {
    values: { categories: stored, own: '' },
    version: structure.data?.version,
    sets: ['categories'],
  });
  const update = useApiMutation(organisationApi.update);
  const [added, setAdded] = useState<string[]>([]);
  const offered = [...new Set([...DEFAULT_CATEGORIES, ...stored, ...added])];

  /** The ticked categories in the order shown, with the one that is typed but not yet added. */
  function including(ticked: string[], own: string): string[] {
    const same = offered.find((key) => Object.values(categoryName(key)).includes(own)) ?? own;
    const wanted = new Set([...ticked, same]);
    return [...new Set([...offered, same])].filter((key) => key && wanted.has(key));
  }

  function addOwn(): void {
    const all = including(form.getValues('categories'), form.getValues('own').trim());
    setAdded([...added, ...all]);
    form.setValue('categories', all, { shouldDirty: true, shouldValidate: true });
    form.setValue('own', '', { shouldDirty: true });
  }

  return (
    <EditorScreen
      title={t('admin:categories.title')}
      form={form}
      query={structure}
      save={(values) =>
        update.mutateAsync({
          body: form.versioned({ categories: including(values.categories, values.own) }),
        })
      }
    >
      <Card>
        <ChoiceField
          multiple
          control={form.control}
          name="categories"
          label={t('admin:categories.offered')}
          hint={t('admin:categories.hint')}
          options={offered.map((value) => ({ value, label: categoryName(value)[language] }))}
        />
      </Card>
      <Card>
        <TextField
          control={form.control}
          name="own"
          maxLength={categories.element.maxLength ?? undefined}
          label={t('admin:categories.own')}
          onSubmitEditing={addOwn}
        />
        <Button testID="add" variant="outline" label={t('admin:categories.add')} onPress={addOwn} />
      </Card>
    </EditorScreen>
  );
}
