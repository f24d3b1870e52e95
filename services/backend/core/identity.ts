/** Who a sign-in provider says that someone is. */
export interface Identity {
  provider: string;
  subject: string;
  displayName: string;
  email: string | null;
}

export type Identify = (idToken: string) => Promise<Identity>;
