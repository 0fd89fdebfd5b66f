export const JUDGMENT_KINDS = {
  interim: { name: 'Interim order', badge: { label: 'Interim', tone: 'neutral' } },
  final: { name: 'Final order', badge: { label: 'Final', tone: 'accent' } },
};

/** The court often leaves the title of an order blank. */
export const formatJudgmentTitle = ({ kind, title }) => title || JUDGMENT_KINDS[kind].name;
