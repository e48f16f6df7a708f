import { LABEL_SIZE, type Box, type LabelLayout } from '@sugarhouse/core/log/barrels/labelLayout';
import type { ReactElement, Ref } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, View } from 'react-native';
import { QrCode } from '@/components/qr/QrCode';

interface Props {
  label: LabelLayout;
  width: number;
  ref?: Ref<View>;
}

/** The label at any width, in pure black and white. It is a picture of paper, so the reader's text size does not apply. */
export function LabelView({ label, width, ref }: Props): ReactElement {
  const scale = width / LABEL_SIZE.width;
  const scaled = (points: number): number => PixelRatio.roundToNearestPixel(points * scale);
  const place = (box: Box): Box => ({
    left: scaled(box.left),
    top: scaled(box.top),
    width: scaled(box.width),
    height: scaled(box.height),
  });
  return (
    <View ref={ref} collapsable={false} style={[styles.paper, { width, height: LABEL_SIZE.height * scale }]}>
      {label.bars.map((bar, index) => (
        <View key={index} style={[styles.placed, styles.bar, place(bar)]} />
      ))}
      {label.lines.map(({ text, size, bold, reversed, ...box }, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          style={[
            styles.placed,
            styles.line,
            place(box),
            {
              fontSize: size * scale,
              lineHeight: scaled(box.height),
              fontWeight: bold ? '700' : '400',
              color: reversed ? 'white' : 'black',
            },
          ]}
        >
          {text}
        </Text>
      ))}
      <View style={[styles.placed, place(label.qr)]}>
        <QrCode value={label.qr.value} size={scaled(label.qr.width)} label={`QR code of ${label.title}`} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: 'white' },
  placed: { position: 'absolute' },
  bar: { backgroundColor: 'black' },
  line: {
    textAlign: 'center',
    includeFontPadding: false,
    fontFamily: Platform.select({
      ios: 'Helvetica',
      android: 'sans-serif',
      default: 'Helvetica, Arial, sans-serif',
    }),
  },
});
