import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  type ButtonProps,
  Row,
  space,
  themedStyles,
  Touchable,
  type TouchableProps,
} from '../../ui';

interface RowFrameProps extends Omit<TouchableProps, 'children'> {
  /** The part that can be tapped. */
  face: ReactNode;
  /** Answers to the question that the row asks. */
  answers?: ButtonProps[];
  children?: ReactNode;
}

export function RowFrame({ face, answers, children, ...touchable }: RowFrameProps) {
  const styles = useStyles();
  return (
    <View role="article" style={styles.row}>
      <Touchable {...touchable} style={styles.face}>
        {face}
      </Touchable>
      {children}
      {answers && (
        <Row wrap style={styles.answers}>
          {answers.map((answer) => (
            <Button key={answer.label} variant="quiet" {...answer} />
          ))}
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingBottom: space.sm, borderTopWidth: 1, borderColor: colors.hairline },
  face: { paddingTop: space.md, paddingBottom: space.xs, backgroundColor: 'transparent' },
  answers: { columnGap: space.xl, marginBottom: -space.xs },
}));
