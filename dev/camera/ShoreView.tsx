/** The stand-in camera's picture, drawn from the boat's true pose. */
import { useEffect, useRef } from 'react';
import type { TruePose } from '../sim/boat';
import { housesDrawn } from './housesDrawn';
import { paintView } from './paint';
import { project } from './pinhole';
import type { Prop } from './scenery';

declare global {
  interface Window {
    /** Where the newest frame drew each house. Browser tests compare stems with it. */
    housesDrawn?: () => ReturnType<typeof housesDrawn>;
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

      window.housesDrawn = () => housesDrawn(view);
    });
    return () => cancelAnimationFrame(request);
  }, [scenery, getPose]);

  return <canvas ref={canvas} className="shore" />;
}
