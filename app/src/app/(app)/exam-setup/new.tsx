export { NewExamScreen as default } from '@/components/exams/setup/exam-screens';
