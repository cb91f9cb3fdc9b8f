/** The link, its token and the sign-in code in the text of an account mail. */
export function readAccountMail(text: string) {
  const link = new URL(/^http\S+$/m.exec(text)?.[0] ?? '');
  return {
    link,
    token: link.searchParams.get('token') ?? '',
    code: /: (\d{6})$/m.exec(text)?.[1] ?? '',
  };
}
