export const searchStrings = {
  label: 'Search Floodlight',
  scope: 'What to search',
  scopes: { topic: 'Topics', reply: 'Replies', user: 'People' },
  startTitle: 'Find it again',
  startMessage: 'Search for a topic or something somebody said, or browse a category.',
  noResults: { topic: 'No topics found', reply: 'No replies found' },
  noResultsMessage: 'Check the spelling, or try fewer words.',
} as const;
