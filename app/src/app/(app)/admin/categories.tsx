export { CategoriesScreen as default } from '@/components/admin/categories-screen';
