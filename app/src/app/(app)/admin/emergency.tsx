export { EmergencyEditor as default } from '@/components/emergency/emergency-editor';
