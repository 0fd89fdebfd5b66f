const DETAILS = {
  form_missing: 'eCourts isn’t showing its search form.',
  refused: 'eCourts stopped answering.',
  timeout: 'eCourts took too long to answer.',
  closed: 'The eCourts page was closed.',
  case_not_found: 'No case found for this CNR.',
  cause_list_empty: 'No cases listed, or the list is not published yet.',
  order_not_uploaded: 'Not uploaded by the court yet.',
  order_without_link: 'eCourts doesn’t offer this order for download.',
  order_too_large: 'This order is larger than 25 MB.',
};

/** A failure in the portal's page. As in an ApiError, `detail` is text for the user. */
export class PortalError extends Error {
  constructor(code) {
    super(`portal page failed with code=${code}`);
    this.name = 'PortalError';
    this.code = code;
    this.detail = DETAILS[code];
  }
}
