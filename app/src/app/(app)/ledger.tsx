export { LedgerScreen as default } from '@/components/paper/ledger-screen';
