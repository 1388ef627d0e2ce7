import { useId, useMemo } from 'react';

import { projectPosition } from '@core/chart/camera';
import { formatTranslation } from '@core/chart/shapes';
import type { TilesProps } from '@ports/baseMap';
import { FONT_FAMILIES } from '@ui/fonts';

import { SIMULATION_ORIGIN } from '../simulation/origin';
import {
  CONTOUR_PATH,
  LAND_PATH,
  ROCKS_PATH,
  SHORE_PATH,
  SOUNDINGS,
  VEGETATION_PATH,
} from './coveGeometry';

const DEPTH_BANDS = [
  { widthM: 110, color: '#D9EBF0' },
  { widthM: 62, color: '#C9E3EE' },
  { widthM: 30, color: '#B6DAEA' },
];
const HEIGHT_BANDS = [
  { widthM: 130, color: '#EBDDAE' },
  { widthM: 76, color: '#F0E3B8' },
  { widthM: 34, color: '#F5EAC4' },
];
/** Stacked translucent strokes make the water paler towards the shore. */
const SHALLOWS_WIDTHS_M = Array.from({ length: 26 }, (_, index) => 8 + index ** 1.55);

function StandardCove({ landClipPath }: { landClipPath: string }) {
  return (
    <>
      {DEPTH_BANDS.map(({ widthM, color }) => (
        <g key={widthM}>
          <path d={CONTOUR_PATH} stroke="#A3C6D6" strokeWidth={widthM + 0.5} />
          <path d={CONTOUR_PATH} stroke={color} strokeWidth={widthM} />
        </g>
      ))}
      <path d={SHORE_PATH} stroke="#BDD3B0" strokeWidth={9} />
      <path d={ROCKS_PATH} stroke="#BDD3B0" strokeWidth={4} />
      <path d={LAND_PATH} fill="#E5D6A3" />
      <g clipPath={landClipPath}>
        {HEIGHT_BANDS.map(({ widthM, color }) => (
          <path key={widthM} d={CONTOUR_PATH} stroke={color} strokeWidth={widthM} />
        ))}
      </g>
      <path d={SHORE_PATH} stroke="#5F6654" strokeWidth={0.45} />
      <path d={ROCKS_PATH} fill="#A9A184" stroke="#5F6654" strokeWidth={0.35} />
      <g fill="#6A8EA1" fontFamily={FONT_FAMILIES.regular} fontSize={3.2} fontStyle="italic">
        {SOUNDINGS.map(([x, y, depth]) => (
          <text key={depth} x={x} y={y}>
            {depth}
          </text>
        ))}
      </g>
    </>
  );
}

function SatelliteCove({ landClipPath }: { landClipPath: string }) {
  return (
    <>
      {SHALLOWS_WIDTHS_M.map((widthM) => (
        <path
          key={widthM}
          d={CONTOUR_PATH}
          stroke="#52C2B2"
          strokeOpacity={0.045}
          strokeWidth={widthM}
        />
      ))}
      <path
        d={VEGETATION_PATH}
        fill="#06262E"
        fillOpacity={0.1}
        stroke="#06262E"
        strokeOpacity={0.06}
        strokeWidth={2}
      />
      <path d={SHORE_PATH} stroke="#CFEBDD" strokeOpacity={0.35} strokeWidth={4} />
      <path d={ROCKS_PATH} stroke="#E8F5F0" strokeOpacity={0.35} strokeWidth={1.6} />
      <path d={LAND_PATH} fill="#5F7444" stroke="#F2F5EC" strokeWidth={0.9} />
      <g clipPath={landClipPath}>
        <path d={CONTOUR_PATH} stroke="#8B8F5A" strokeOpacity={0.6} strokeWidth={26} />
        <path d={VEGETATION_PATH} fill="#1E301B" transform="translate(0.7 -0.7)" />
        <path d={VEGETATION_PATH} fill="#39552F" />
        <path d={SHORE_PATH} stroke="#D6C79E" strokeWidth={10} />
        <path d={SHORE_PATH} stroke="#AE9F7A" strokeWidth={2.5} />
      </g>
      <path d={ROCKS_PATH} fill="#6B655A" stroke="#35332E" strokeWidth={0.4} />
    </>
  );
}

const COVE_VIEWS = {
  standard: { Cove: StandardCove, waterColor: '#E8F2F3' },
  satellite: { Cove: SatelliteCove, waterColor: '#0C3447' },
};

/** Stands in for map tiles with a made-up cove around the simulated boat. */
export function CoveTiles({ viewport, view }: TilesProps) {
  const landClipId = useId();
  const { Cove, waterColor } = COVE_VIEWS[view];
  const cove = useMemo(() => <Cove landClipPath={`url(#${landClipId})`} />, [Cove, landClipId]);
  const translation = formatTranslation(projectPosition(viewport, SIMULATION_ORIGIN));
  return (
    <svg
      data-testid={`cove-${view}`}
      width="100%"
      height="100%"
      style={{ background: waterColor, willChange: 'transform' }}
    >
      <clipPath id={landClipId}>
        <path d={LAND_PATH} />
      </clipPath>
      <g
        transform={`${translation} scale(${1 / viewport.metresPerPoint})`}
        fill="none"
        strokeLinejoin="round"
      >
        {cove}
      </g>
    </svg>
  );
}
