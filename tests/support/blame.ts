/** Words that the app's own copy never uses. */
export const BLAME =
  /\b(streaks?|overdue|missed|late|behind|backlog|catch up|don.t break|badges?|(?<!basis |percentage )points)\b/i;
