export { LazyMedicineScreen as default } from '@/components/medicines/LazyMedicineScreen';
