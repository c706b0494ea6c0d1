/** The right option for each place in a test; null where the question has been withdrawn. */
export type AnswerKey = readonly (number | null)[];

export function scoreAnswers(answers: readonly number[], answerKey: AnswerKey) {
  return {
    score: answerKey.filter((correct, place) => correct === answers[place]).length,
    outOf: answerKey.filter((correct) => correct !== null).length,
  };
}
