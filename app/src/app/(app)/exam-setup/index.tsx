export { ExamListScreen as default } from '@/components/exams/setup/exam-list-screen';
