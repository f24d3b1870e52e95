import { router } from 'expo-router';

/** Where screens lead. A page that was opened by its address has nothing behind it, and goes back to Home. */
export const go = {
  back: (): void => (router.canGoBack() ? router.back() : router.replace('/')),
  chats: (): void => router.navigate('/chats'),
  chat: (id: string): void => router.navigate({ pathname: '/chat/[id]', params: { id } }),
  imageForm: (): void => router.navigate('/image'),
  backToImageForm: (): void => router.dismissTo('/image'),
  result: (id: string): void => router.navigate({ pathname: '/images/[id]', params: { id } }),
  otherResult: (id: string): void => router.setParams({ id }),
  credits: (): void => router.navigate('/credits'),
  replyLanguage: (): void => router.navigate('/reply-language'),
};
