export { TeamsScreen as default } from '@/components/inspections/teams/teams-screen';
