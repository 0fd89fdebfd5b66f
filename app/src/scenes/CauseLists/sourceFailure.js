const SOURCE_FAILURE_CODES = ['source_unavailable', 'source_not_configured', 'too_many_fetches', 'page_not_recognized'];

/** Whether the eCourts portal may still give the cause list after `error`. */
export const isSourceFailure = (error) => SOURCE_FAILURE_CODES.includes(error.code);
