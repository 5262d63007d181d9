export { NewItemScreen as default } from '@/components/equipment/item-editors';
