import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { Card } from './Card';
import { WithDetail } from './Detail';
import { Icon } from './Icon';
import { IconPlate } from './IconPlate';
import { Divider } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Row({ title, subtitle, icon, leading, trailing, lines, style, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame dataSet={{ unframed: true }} style={[styles.row, style]} {...props}>
      {icon ? <IconPlate icon={icon} /> : leading}
      <WithDetail detail={trailing}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="small" numberOfLines={lines}>
            {subtitle}
          </Text>
        ) : null}
      </WithDetail>
      {props.onPress ? <Icon name="chevron-right" size={20} color="muted" /> : null}
    </Frame>
  );
}

export function RowGroup({ children, style }) {
  return (
    <Card style={[styles.group, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  group: { gap: spacing.md, paddingVertical: spacing.md },
});
