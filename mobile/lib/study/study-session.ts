import {
  ISSUE_CATEGORIES,
  type Passage,
  type StudyAttempt,
  type StudyIssue,
} from "@chiosa/contract";

/** The latest attempt of each sentence in one session, by sentence id. */
export type SessionAttempts = Map<string, StudyAttempt>;
export type RevisionTopic = {
  category: StudyIssue["category"];
  issueCount: number;
  words: string[];
};

/** `startedAfter` is the timestamp of the last attempt of the previous session, or "". */
export function getSessionAttempts(
  attempts: StudyAttempt[],
  startedAfter: string,
): SessionAttempts {
  return new Map(
    attempts
      .filter(({ createdAt }) => createdAt > startedAfter)
      .map((attempt) => [attempt.sentenceId, attempt]),
  );
}

/** The categories of the session's issues, most frequent first, with the words concerned. */
export function listRevisionTopics(
  { sentences }: Pick<Passage, "sentences">,
  attempts: SessionAttempts,
): RevisionTopic[] {
  const issues = sentences.flatMap(({ id, tokens }) =>
    (attempts.get(id)?.issues ?? []).map(({ category, tokenIndex }) => ({
      category,
      word: tokens.find(({ index }) => index === tokenIndex)?.surface,
    })),
  );
  return ISSUE_CATEGORIES.map((category) => {
    const categoryIssues = issues.filter((issue) => issue.category === category);
    return {
      category,
      issueCount: categoryIssues.length,
      words: [...new Set(categoryIssues.flatMap(({ word }) => word ?? []))],
    };
  })
    .filter(({ issueCount }) => issueCount > 0)
    .sort((first, second) => second.issueCount - first.issueCount);
}
