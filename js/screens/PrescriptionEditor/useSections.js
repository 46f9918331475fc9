import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../theme';

/**
 * `sectionOf(...paths)` gives the props of a View, directly in the page, that holds those fields.
 * `reveal(paths)` scrolls to the topmost section that holds any of them.
 */
export function useSections() {
  const scrollRef = useRef();
  const sections = useRef(new Map()).current;
  return {
    scrollRef,
    sectionOf: (...paths) => ({
      style: styles.section,
      collapsable: false,
      ref: (view) => paths.forEach((path) => sections.set(path, view)),
    }),
    reveal(paths) {
      const first = [...sections.keys()].find((path) => paths.includes(path));
      // The messages are drawn first, since they move whatever is below them.
      requestAnimationFrame(() =>
        sections.get(first)?.measure((x, y) => scrollRef.current?.scrollTo({y: y - space.lg})),
      );
    },
  };
}

const styles = StyleSheet.create({section: {gap: space.md}});
