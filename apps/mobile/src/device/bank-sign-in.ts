/** The bank-data vendor's own sheet. The owner's bank password never passes through the app. */
export interface BankSignIn {
  /** Gives the public token, or null if the owner closed the sheet. */
  open: (linkToken: string) => Promise<string | null>;
}
