import enAccounts from './en/accounts.json';
import enAdmin from './en/admin.json';
import enAudit from './en/audit.json';
import enChannels from './en/channels.json';
import enChecklists from './en/checklists.json';
import enCommon from './en/common.json';
import enDashboard from './en/dashboard.json';
import enDevices from './en/devices.json';
import enEmergency from './en/emergency.json';
import enEquipment from './en/equipment.json';
import enErrors from './en/errors.json';
import enEvidence from './en/evidence.json';
import enExams from './en/exams.json';
import enGrid from './en/grid.json';
import enHazards from './en/hazards.json';
import enHome from './en/home.json';
import enImports from './en/imports.json';
import enInbox from './en/inbox.json';
import enInspections from './en/inspections.json';
import enLists from './en/lists.json';
import enLive from './en/live.json';
import enNavigation from './en/navigation.json';
import enOperator from './en/operator.json';
import enOutbox from './en/outbox.json';
import enPaper from './en/paper.json';
import enProof from './en/proof.json';
import enSettings from './en/settings.json';
import enShifts from './en/shifts.json';
import zhAccounts from './zh/accounts.json';
import zhAdmin from './zh/admin.json';
import zhAudit from './zh/audit.json';
import zhChannels from './zh/channels.json';
import zhChecklists from './zh/checklists.json';
import zhCommon from './zh/common.json';
import zhDashboard from './zh/dashboard.json';
import zhDevices from './zh/devices.json';
import zhEmergency from './zh/emergency.json';
import zhEquipment from './zh/equipment.json';
import zhErrors from './zh/errors.json';
import zhEvidence from './zh/evidence.json';
import zhExams from './zh/exams.json';
import zhGrid from './zh/grid.json';
import zhHazards from './zh/hazards.json';
import zhHome from './zh/home.json';
import zhImports from './zh/imports.json';
import zhInbox from './zh/inbox.json';
import zhInspections from './zh/inspections.json';
import zhLists from './zh/lists.json';
import zhLive from './zh/live.json';
import zhNavigation from './zh/navigation.json';
import zhOperator from './zh/operator.json';
import zhOutbox from './zh/outbox.json';
import zhPaper from './zh/paper.json';
import zhProof from './zh/proof.json';
import zhSettings from './zh/settings.json';
import zhShifts from './zh/shifts.json';

const en = {
  accounts: enAccounts,
  admin: enAdmin,
  audit: enAudit,
  common: enCommon,
  errors: enErrors,
  evidence: enEvidence,
  hazards: enHazards,
  home: enHome,
  navigation: enNavigation,
  settings: enSettings,
  shifts: enShifts,
  imports: enImports,
  operator: enOperator,
  emergency: enEmergency,
  dashboard: enDashboard,
  grid: enGrid,
  equipment: enEquipment,
  exams: enExams,
  paper: enPaper,
  proof: enProof,
  lists: enLists,
  live: enLive,
  devices: enDevices,
  inbox: enInbox,
  channels: enChannels,
  checklists: enChecklists,
  outbox: enOutbox,
  inspections: enInspections,
};

const zh: typeof en = {
  accounts: zhAccounts,
  admin: zhAdmin,
  audit: zhAudit,
  common: zhCommon,
  errors: zhErrors,
  evidence: zhEvidence,
  hazards: zhHazards,
  home: zhHome,
  navigation: zhNavigation,
  settings: zhSettings,
  shifts: zhShifts,
  imports: zhImports,
  operator: zhOperator,
  emergency: zhEmergency,
  dashboard: zhDashboard,
  grid: zhGrid,
  equipment: zhEquipment,
  exams: zhExams,
  paper: zhPaper,
  proof: zhProof,
  lists: zhLists,
  live: zhLive,
  devices: zhDevices,
  inbox: zhInbox,
  channels: zhChannels,
  checklists: zhChecklists,
  outbox: zhOutbox,
  inspections: zhInspections,
};

export const translations = { zh, en };
