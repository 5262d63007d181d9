export { NewTeamScreen as default } from '@/components/inspections/teams/new-team-screen';
