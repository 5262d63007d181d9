export { ReceiptScreen as default } from '@/components/outbox/receipt-screen';
