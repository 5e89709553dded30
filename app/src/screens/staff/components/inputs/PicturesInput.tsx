import { useMutation } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  FieldFrame,
  IconButton,
  Picture,
  Row,
  showProblem,
  Stack,
} from '../../../../components/design-system';
import { describeProblem } from '../../../../i18n/describe-problem';
import { hasProblem } from '../../../../services/api-failure';
import { pickImages, type PickedFile } from '../../../../services/device/pick-images';
import { uploadPicture, UPLOADS } from '../../../../services/staff';
import { useStaffText } from '../../../../translations/staff';
import { listIn, movedTo, toggled, type InputProps } from './input-props';

const TILE = 88;
const MOST_AT_ONCE = 12;

export function PicturesInput({ spec, path, value, frame, onChange }: InputProps): ReactElement {
  const t = useStaffText();
  const paths = listIn(value);
  const several = spec.type === 'pictures';
  const upload = useMutation({
    mutationKey: UPLOADS,
    async mutationFn(files: PickedFile[]) {
      for (const file of files) {
        const added = await uploadPicture(file);
        onChange((current: unknown) =>
          several ? [...new Set([...listIn(current), added])] : added,
        );
      }
    },
  });
  const pick = (): void =>
    void pickImages(several ? MOST_AT_ONCE : 1).then(upload.mutate, showProblem);
  const { error } = upload;
  const refusal = hasProblem(error, 'too_large', 'unsupported_media')
    ? t('pictures.refused')
    : error && describeProblem(error);
  return (
    <FieldFrame {...frame} error={refusal ?? frame.error}>
      <Row wrap>
        {paths.map((picture, at) => {
          const place = { place: at + 1 };
          return (
            <Stack key={picture} gap={0} style={styles.tile}>
              <Picture path={picture} alt={t('pictures.one', place)} width={TILE} aspectRatio={1} />
              <Row gap={0} style={styles.controls}>
                {at > 0 && (
                  <IconButton
                    variant="plain"
                    icon={ChevronLeft}
                    label={t('pictures.earlier', place)}
                    onPress={() => onChange(movedTo(paths, picture, at - 1))}
                  />
                )}
                <IconButton
                  variant="plain"
                  icon={X}
                  label={t('pictures.remove', place)}
                  onPress={() => onChange(several ? toggled(paths, picture) : null)}
                />
              </Row>
            </Stack>
          );
        })}
      </Row>
      <Button
        variant="outlined"
        compact
        icon={Plus}
        label={t(several ? 'pictures.add' : 'pictures.choose')}
        busy={upload.isPending}
        onPress={pick}
        testID={`staff-field-${path}`}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ tile: { width: TILE }, controls: { justifyContent: 'center' } });
