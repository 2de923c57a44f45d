export { LazySymptomScreen as default } from '@/components/symptoms/LazySymptomScreen';
