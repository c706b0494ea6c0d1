// Generated beside the Edge Functions, which can import nothing from outside their folder.
export type { Database, Json } from '@/supabase/functions/_shared/database-types';
