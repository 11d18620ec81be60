import {fireEvent, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {ArticleBody} from './ArticleBody';

test.each([
    '<script>alert(1)</script>',
    '<a href="https://example.com">链接</a>',
    '[点我](javascript:alert(1))',
    '[点我](tel:12345)',
])('%s stays text', markdown => {
    render(<ArticleBody markdown={markdown} />);
    expect(screen.getByText(markdown)).toBeOnTheScreen();
});

test('a web link opens', () => {
    render(<ArticleBody markdown="[章程](https://example.com/rules)" />);
    fireEvent.press(screen.getByText('章程'));
    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/rules');
});

test('a picture is named, not fetched', () => {
    render(<ArticleBody markdown="![校门](https://example.com/gate.png)" />);
    expect(screen.getByText('［图片：校门］')).toBeOnTheScreen();
    expect(JSON.stringify(screen.toJSON())).not.toContain('gate.png');
});

test('bold may end in Chinese punctuation', () => {
    render(<ArticleBody markdown="**注意：**正文" />);
    expect(screen.getByText('注意：')).toHaveStyle({fontWeight: '700'});
});
