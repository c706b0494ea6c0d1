/** The Supabase project that the app talks to. */
export interface Project {
  url: string;
  key: string;
}

function isSecretKey(key: string): boolean {
  const claims = /^eyJ[\w-]+\.([\w-]+)\./.exec(key)?.[1];
  if (!claims) return key.startsWith('sb_secret_');
  return atob(claims.replaceAll('-', '+').replaceAll('_', '/')).includes('"service_role"');
}

/** Why the app must not run with these settings, if it must not. */
export function projectProblem({ url, key }: Project): string | null {
  if (!url || !key) {
    return 'Set both EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_KEY, as in .env.example, and build again.';
  }
  if (!/^https?:\/\/\S+$/i.test(url)) {
    return 'EXPO_PUBLIC_SUPABASE_URL must be a web address, such as https://your-project.supabase.co.';
  }
  if (isSecretKey(key)) {
    return 'EXPO_PUBLIC_SUPABASE_KEY is a secret key, which anyone could read from the app. Use the publishable key.';
  }
  return null;
}
