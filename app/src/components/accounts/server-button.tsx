import { organisationApi } from '@safety/domain/organisations/api';
import Constants from 'expo-constants';
import Server from 'lucide-react-native/icons/server';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';

import { messageOf } from '@/api/errors';
import { exchange } from '@/api/transport';
import { FormFooter } from '@/components/common/form-footer';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useZodForm } from '@/hooks/use-zod-form';
import { serverAddress } from '@/lib/network/server-address';
import { setServer, useSession } from '@/stores/session';

const schema = z.object({ address: z.string() });

function ServerSheet({ server, onClose }: { server: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(schema, { defaultValues: { address: server } });
  const connect = form.submit(async (values) => {
    const refuse = (message: string): void => form.setError('address', { message });
    const address = serverAddress(values.address);
    if (!address) return refuse(t('accounts:server.malformed'));
    // A page may call only its own server, so go to the other server's copy of the app.
    if (Platform.OS === 'web') return window.location.assign(address);
    // The system would drop the request, which looks just like having no signal.
    if (address.startsWith('http:') && Constants.expoConfig?.extra?.httpsOnly) {
      return refuse(t('accounts:server.httpsOnly'));
    }
    try {
      const { method, path } = organisationApi.setupStatus;
      await exchange(address, { method, path });
    } catch (error) {
      return refuse(messageOf(error));
    }
    setServer(address);
    onClose();
  });

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('accounts:server.title')}
      footer={
        <FormFooter
          submitLabel={t('accounts:server.connect')}
          loading={form.formState.isSubmitting}
          onSubmit={connect}
        />
      }
    >
      <TextField
        control={form.control}
        name="address"
        kind="url"
        placeholder="https://safety.example.com"
        label={t('accounts:server.title')}
        hint={t('accounts:server.hint')}
        onSubmitEditing={connect}
      />
    </Sheet>
  );
}

/** Shows where a password would be sent. A phone that has no address yet asks for one at once. */
export function ServerButton(): ReactNode {
  const { t } = useTranslation();
  const server = useSession((session) => session.server);
  const [open, setOpen] = useState(!server);
  const shown = server.replace('https://', '');
  return (
    <>
      <Button
        testID="server-address"
        variant="ghost"
        icon={Server}
        label={shown || t('accounts:server.missing')}
        aria-label={`${t('accounts:server.title')} ${shown}`}
        onPress={() => setOpen(true)}
      />
      {open ? <ServerSheet server={server} onClose={() => setOpen(false)} /> : null}
    </>
  );
}
