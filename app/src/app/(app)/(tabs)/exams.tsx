export { ExamsScreen as default } from '@/components/exams/exams-screen';
