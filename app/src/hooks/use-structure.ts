import { MINUTE } from '@safety/domain/common/time';
import { organisationApi, type OrganisationStructure } from '@safety/domain/organisations/api';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApi } from './use-api';

/** The organisation with its departments, areas, job types and categories, archived ones too. */
export function useStructure(): UseQueryResult<OrganisationStructure> {
  return useApi(organisationApi.structure, { staleTime: MINUTE });
}

/** What a report chooses from. */
export type Places = Pick<OrganisationStructure, 'areas' | 'departments' | 'categories'>;
