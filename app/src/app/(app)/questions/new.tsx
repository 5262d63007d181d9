export { NewQuestionScreen as default } from '@/components/exams/bank/question-screens';
