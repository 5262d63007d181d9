export { HazardsScreen as default } from '@/components/hazards/list/hazards-screen';
