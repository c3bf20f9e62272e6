/** @jsxImportSource preact */
import { Info, OctagonAlert, TriangleAlert, type LucideIcon } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import type { Tone } from '../../theme/surfaces';

const TONE_ICONS = { neutral: Info, selected: Info, warning: TriangleAlert, alarm: OctagonAlert };

interface BannerProps {
  tone: Tone | 'selected';
  icon?: LucideIcon;
  title: string;
  action?: ComponentChildren;
  children?: ComponentChildren;
}

/** Only the title is announced, since the text below it can change every second. */
export function Banner({
  tone,
  icon: Icon = TONE_ICONS[tone],
  title,
  action,
  children,
}: BannerProps): ComponentChildren {
  return (
    <div className={`banner ${tone}`}>
      <Icon />
      <div className="fill">
        <p className="label" role={tone === 'alarm' ? 'alert' : 'status'}>
          {title}
        </p>
        {children && <p className="banner-text">{children}</p>}
      </div>
      {action}
    </div>
  );
}
