import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, isTransient } from '@/api/errors';
import { Banner } from '@/components/ui/banner';

import { ErrorState, LoadingState } from './states';

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isFetching'> & {
  refetch: () => unknown;
};

interface QueryViewProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** What was loaded earlier stays through a failed refresh, unless the server now refuses it. */
export function shownData<Data>({ data, error }: Query<Data>): Data | undefined {
  return error instanceof ApiError && !isTransient(error) ? undefined : data;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const data = shownData(query);
  const retry = (): void => void query.refetch();
  const error = query.isPaused ? new ApiError(0, 'offline', t('errors:offline')) : query.error;

  if (data === undefined) {
    return error && !query.isFetching ? (
      <ErrorState error={error} onRetry={retry} />
    ) : (
      <LoadingState />
    );
  }
  return (
    <>
      {error ? (
        <Banner
          testID="stale-banner"
          tone="warning"
          message={t('common:stale')}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      ) : null}
      {children(data)}
    </>
  );
}
