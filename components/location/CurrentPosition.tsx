import type {ReactElement} from 'react';
import {useLocation} from '../../hooks/useLocation';
import {FixMeasurements} from './FixMeasurements';
import {LocationNotice} from './LocationNotice';
import {LocationStatusCard} from './LocationStatusCard';
import {OtherFormatsCard} from './OtherFormatsCard';
import {PositionCard} from './PositionCard';

/** The part of the Location screen that re-renders on each fix. */
export function CurrentPosition(): ReactElement {
  const {status, fix} = useLocation();
  if (!fix) {
    return <LocationStatusCard status={status} />;
  }
  return (
    <>
      <PositionCard fix={fix} isLive={status === 'live'} />
      <LocationNotice status={status} />
      <FixMeasurements fix={fix} />
      <OtherFormatsCard fix={fix} />
    </>
  );
}
