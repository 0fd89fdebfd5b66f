import styled from 'styled-components/native';
import AppText from './AppText';
import Stack from './Stack';
import { useAnnouncement } from './useAnnouncement';

const getBorderColorName = ({ error, isFocused }) => {
  if (error) return 'accent';
  return isFocused ? 'primary' : 'outline';
};

/** The label, outline, hint, error and counter around a field's control. */
const FieldFrame = ({ label, hint, error, counter, isFocused = false, fill = false, children, ...viewProps }) => {
  useAnnouncement(error);
  return (
    <Stack gap={6} fill={fill} {...viewProps}>
      <AppText variant="smallBold">{label}</AppText>
      <Outline $color={getBorderColorName({ error, isFocused })} $width={isFocused || error ? 2 : 1} $fill={fill}>
        {children}
      </Outline>
      {Boolean(error || hint || counter) && (
        <Notes>
          <Stack fill>
            <AppText variant="small" color={error ? 'accent' : 'textMuted'} role={error ? 'alert' : undefined}>
              {error || hint}
            </AppText>
          </Stack>
          <AppText variant="small" color="textMuted">
            {counter}
          </AppText>
        </Notes>
      )}
    </Stack>
  );
};

// The padding makes up for the border, so that the content stays still when the border widens.
// The initial height of a filling outline keeps a long text from growing it inside a scroll view.
const Outline = styled.View`
  ${({ $fill }) => ($fill ? 'flex-grow: 1; height: 52px;' : '')}
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: 52px;
  padding: ${({ $width }) => `${2 - $width}px ${15 - $width}px`};
  border-radius: 12px;
  border-width: ${({ $width }) => $width}px;
  border-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Notes = styled.View`
  flex-direction: row;
  gap: 8px;
`;

export default FieldFrame;
