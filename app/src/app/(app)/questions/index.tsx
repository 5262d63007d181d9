export { BankScreen as default } from '@/components/exams/bank/bank-screen';
