/** The stand-in camera's picture, drawn from the boat's true pose. */
import { useEffect, useRef } from 'react';
import type { Point } from '../../src/types/placement';
import type { TruePose } from '../sim/boat';
import { paintView } from './paint';
import { project } from './pinhole';
import type { Prop } from './scenery';

declare global {
  interface Window {
    /** Where the newest frame drew each rental, at eye level. Browser tests compare stems with it. */
    drawnRentals?: () => Record<string, Point & { width: number }>;
  }
}

interface ShoreViewProps {
  scenery: Prop[];
  getPose: () => TruePose;
}

export default function ShoreView({ scenery, getPose }: ShoreViewProps) {
  const canvas = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    let request = requestAnimationFrame(function draw(ms) {
      request = requestAnimationFrame(draw);
      const pen = canvas.current?.getContext('2d', { alpha: false });
      if (!pen?.canvas.clientWidth) {
        return;
      }
      const size = {
        width: pen.canvas.clientWidth,
        height: pen.canvas.clientHeight,
      };
      const density = Math.min(devicePixelRatio, 2);
      pen.canvas.width = size.width * density;
      pen.canvas.height = size.height * density;
      const view = project(scenery, getPose(), size);
      paintView(pen, view, density, ms / 1000);

      window.drawnRentals = () =>
        Object.fromEntries(
          view.seen.flatMap(({ prop, x, scale }) => {
            const spot = view.tilt.transformPoint({ x });
            return prop.rentalId
              ? [
                  [
                    prop.rentalId,
                    { x: spot.x, y: spot.y, width: prop.widthM * scale },
                  ],
                ]
              : [];
          }),
        );
    });
    return () => cancelAnimationFrame(request);
  }, [scenery, getPose]);

  return <canvas ref={canvas} className="shore" />;
}
