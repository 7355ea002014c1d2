import { executeSql } from "./backends";

/** Moves all stored subscription times back by the PostgreSQL `interval`, as if it had elapsed. */
export const ageSubscriptions = (
  { databaseUrl }: { databaseUrl: string },
  interval: string,
) =>
  executeSql(
    databaseUrl,
    `update subscription_installs set verified_at = verified_at - interval '${interval}';
     update subscriptions set expires_at = expires_at - interval '${interval}',
                              next_check_at = next_check_at - interval '${interval}'`,
  );
