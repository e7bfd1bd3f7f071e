export { PersonFormScreen as default } from '@/features/persons/person-form-screen';
