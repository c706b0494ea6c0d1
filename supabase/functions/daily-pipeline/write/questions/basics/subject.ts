/**
 * Model-written standing knowledge of one subject: its names, then its sentences. A name in lower
 * case matches in any case. A sentence holds "[right|wrong|wrong|wrong]", and must be false with
 * each wrong option in place. It has no figure that can go stale.
 */
export type Subject = [names: string, ...sentences: string[]];
