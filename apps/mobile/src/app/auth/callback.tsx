export { SignInReturnScreen as default } from '@/features/account/sign-in/sign-in-return-screen';
