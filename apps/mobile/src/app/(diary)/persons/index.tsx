export { PersonPickerScreen as default } from '@/features/persons/person-picker-screen';
