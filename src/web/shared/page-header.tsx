/** @jsxImportSource preact */
import { Eclipse, Moon, Sun } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useEffect } from 'preact/hooks';
import { joinTextParts } from '../../domain/join-text-parts';
import type { LanDeployment } from '../../domain/lan/lan-api';
import { getBaseLanguage } from '../../domain/language';
import { lanPageMessages } from '../../i18n/lan-page-messages';
import { themeMessages } from '../../i18n/theme-messages';
import { THEME_NAMES } from '../../theme/themes';
import { Banner } from './banner';
import { useMessages, usePreferences } from './preferences';

const THEME_ICONS = { light: Sun, dark: Eclipse, night: Moon };

function PreferenceButtons(): ComponentChildren {
  const { language, themeName, updatePreferences } = usePreferences();
  const messages = themeMessages[language];
  const nextLanguage = getBaseLanguage(language) === 'de' ? 'en' : 'de';
  const nextThemeName = THEME_NAMES[THEME_NAMES.indexOf(themeName) + 1] ?? THEME_NAMES[0];
  const ThemeIcon = THEME_ICONS[themeName];
  return (
    <div className="preferences">
      <button
        className="plain"
        lang={nextLanguage}
        aria-label={lanPageMessages[nextLanguage].languageName}
        onClick={() => updatePreferences({ language: nextLanguage })}
      >
        {nextLanguage.toUpperCase()}
      </button>
      <button
        className="plain"
        aria-label={messages.switchTo(messages.names[nextThemeName])}
        onClick={() => updatePreferences({ themeName: nextThemeName })}
      >
        <ThemeIcon />
      </button>
    </div>
  );
}

interface PageHeaderProps {
  pageTitle: string;
  deployment?: LanDeployment;
  children?: ComponentChildren;
}

export function PageHeader({ pageTitle, deployment, children }: PageHeaderProps): ComponentChildren {
  const messages = useMessages(lanPageMessages);
  const deploymentName = deployment?.name;
  useEffect(() => {
    document.title = joinTextParts([pageTitle, deploymentName]);
  }, [pageTitle, deploymentName]);
  return (
    <header>
      <div className="bar">
        <div className="titles">
          <h1>{deploymentName ?? pageTitle}</h1>
          {deployment && <p className="caption">{joinTextParts([pageTitle, deployment.incident_number])}</p>}
        </div>
        {children}
        <PreferenceButtons />
      </div>
      {deployment?.is_exercise && <Banner tone="warning" title={messages.exercise} />}
      {deployment && deployment.status !== 'active' && (
        <Banner tone="warning" title={messages[deployment.status]} />
      )}
    </header>
  );
}
