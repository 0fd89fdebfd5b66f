import { Children, Fragment } from 'react';
import styled from 'styled-components/native';
import Divider from './Divider';

/** Joins ListRows into one card, with a rule between them. */
const RowGroup = ({ children }) => (
  <Surface>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <InsetDivider />}
        {row}
      </Fragment>
    ))}
  </Surface>
);

const Surface = styled.View`
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const InsetDivider = styled(Divider)`
  margin: 0 14px;
`;

export default RowGroup;
