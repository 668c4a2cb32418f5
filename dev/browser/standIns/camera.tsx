import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';

import type {
  Camera,
  ScannerProps,
  ViewfinderProps,
} from '../../../src/ports/photos';
import { setSwitches, switches } from '../switches';

const [WIDTH, HEIGHT] = [1800, 2400];

/** A weeping hydraulic hose across a yellow boom. */
function paintScene(pen: CanvasRenderingContext2D, torch: boolean): void {
  const stroke = (path: string, color: string, width: number): void => {
    Object.assign(pen, {
      strokeStyle: color,
      lineWidth: width,
      lineCap: 'round',
    });
    pen.stroke(new Path2D(path));
  };
  pen.fillStyle = torch ? '#8a7f70' : '#57504a';
  pen.fillRect(0, 0, WIDTH, HEIGHT);
  stroke('M-200 1900 L2000 500', '#e0a800', 1000);
  stroke('M-100 900 C500 700 800 1500 1900 1250', '#1c1c1e', 150);
  stroke('M760 1130 L950 1225', '#b9bec6', 200);
  stroke('M900 1330 Q930 1520 880 1720', '#3d2a0ccc', 55);
}

function Scene({
  canvas,
  torch,
}: {
  canvas: RefObject<HTMLCanvasElement | null>;
  torch: boolean;
}): ReactElement {
  useEffect(() => {
    const pen = canvas.current?.getContext('2d');
    if (pen) paintScene(pen, torch);
  }, [canvas, torch]);
  return (
    <canvas
      ref={canvas}
      width={WIDTH}
      height={HEIGHT}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
      }}
    />
  );
}

function Viewfinder({ ref, torch }: ViewfinderProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  useImperativeHandle(ref, () => ({
    capture: async () => canvas.current?.toDataURL('image/jpeg') ?? '',
  }));
  return <Scene canvas={canvas} torch={torch} />;
}

function Scanner({ onCode, torch }: ScannerProps): ReactElement {
  useEffect(() => {
    const frames = setInterval(
      () => switches().codeInView && onCode(switches().codeInView),
      500,
    );
    return () => clearInterval(frames);
  }, [onCode]);
  return <Scene canvas={useRef(null)} torch={torch} />;
}

export const camera: Camera = {
  requestAccess: async () => (switches().cameraDenied ? 'denied' : 'granted'),
  /** As if the user had gone there and allowed the camera. */
  openSettings: async () => setSwitches({ cameraDenied: false }),
  Viewfinder,
  Scanner,
};
