import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Card} from '../basics/Card';
import {Divider} from '../basics/Divider';

type ListGroupProps = {
  /** Where the dividers start, in points from the left edge. */
  dividerInset?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A card with a divider between its direct children. */
export function ListGroup({
  dividerInset = 47,
  style,
  children,
}: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={{marginLeft: dividerInset}} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: {padding: 0},
});
