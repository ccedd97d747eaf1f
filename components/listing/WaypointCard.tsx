import {memo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_TEMPLATE_LENGTH} from '../../domain/multiCache/limits';
import {
  WAYPOINT_ROLES,
  setWaypointRole,
  setWaypointTemplate,
} from '../../domain/multiCache/listing/projectDraft';
import type {
  DraftEditor,
  DraftWaypoint,
} from '../../domain/multiCache/listing/projectDraft';
import {Card} from '../common/Card';
import {SegmentedControl} from '../common/SegmentedControl';
import {DraftField} from './DraftField';

interface WaypointCardProps {
  waypoint: DraftWaypoint;
  index: number;
  onEdit: DraftEditor;
}

export const WaypointCard = memo(function WaypointCardView({
  waypoint: {template, name, role, isFormula, error},
  index,
  onEdit,
}: WaypointCardProps): ReactElement {
  const {t} = useTranslation();
  const label =
    name ||
    t(isFormula ? 'listing.review.formula' : 'listing.review.coordinates', {
      number: index + 1,
    });
  return (
    <Card>
      <DraftField
        label={label}
        value={template}
        maxLength={MAX_TEMPLATE_LENGTH}
        error={
          error && role !== 'skipped'
            ? t(`multiCache.errors.${error.code}`)
            : null
        }
        onChangeText={text =>
          onEdit(draft => setWaypointTemplate(draft, index, text))
        }
      />
      <SegmentedControl
        label={t('listing.review.roleOf', {label})}
        options={WAYPOINT_ROLES.map(value => ({
          value,
          label: t(`listing.review.roles.${value}`),
        }))}
        value={role}
        onChange={value =>
          onEdit(draft => setWaypointRole(draft, index, value))
        }
      />
    </Card>
  );
});
