export { CrashScreen as ErrorBoundary } from '../ui/root/CrashScreen';
export { RootLayout as default } from '../ui/root/RootLayout';
