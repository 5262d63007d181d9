import enAccounts from './en/accounts.json';
import enAdmin from './en/admin.json';
import enAudit from './en/audit.json';
import enCommon from './en/common.json';
import enErrors from './en/errors.json';
import enEvidence from './en/evidence.json';
import enHazards from './en/hazards.json';
import enNavigation from './en/navigation.json';
import enSettings from './en/settings.json';
import zhAccounts from './zh/accounts.json';
import zhAdmin from './zh/admin.json';
import zhAudit from './zh/audit.json';
import zhCommon from './zh/common.json';
import zhErrors from './zh/errors.json';
import zhEvidence from './zh/evidence.json';
import zhHazards from './zh/hazards.json';
import zhNavigation from './zh/navigation.json';
import zhSettings from './zh/settings.json';

const en = {
  accounts: enAccounts,
  admin: enAdmin,
  audit: enAudit,
  common: enCommon,
  errors: enErrors,
  evidence: enEvidence,
  hazards: enHazards,
  navigation: enNavigation,
  settings: enSettings,
};

const zh: typeof en = {
  accounts: zhAccounts,
  admin: zhAdmin,
  audit: zhAudit,
  common: zhCommon,
  errors: zhErrors,
  evidence: zhEvidence,
  hazards: zhHazards,
  navigation: zhNavigation,
  settings: zhSettings,
};

export const translations = { zh, en };
