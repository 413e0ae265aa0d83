import path from 'node:path';
import {codegenConfig} from '../../package.json';
import {listMatches, listPaths, readText, runReactNativeCli} from './support';

/** Returns the text of the file named `fileName` under `directory`. */
function readSource(directory: string, fileName: string): string {
  const filePath = listPaths(directory, /\./).find(
    candidate => path.basename(candidate) === fileName,
  );
  if (!filePath) {
    throw new Error(`directory ${directory} has no file named ${fileName}`);
  }
  return readText(filePath);
}

function removeFormatting(code: string): string {
  return code.replace(/\s/g, '').replaceAll(',)', ')');
}

function checkSignatures(signatures: string[], directory: string, fileName: string): string[] {
  if (signatures.length === 0) {
    return [`codegen produced no signature for ${fileName}`];
  }
  const source = removeFormatting(readSource(directory, fileName));
  return signatures
    .filter(signature => !source.includes(removeFormatting(signature)))
    .map(signature => `${fileName} lacks ${signature.replace(/\s+/g, ' ')}`);
}

/** Converts `@Nullable String value` to `value: String?`. */
function toKotlinParameter(javaParameter: string): string {
  const [name, type, annotation] = javaParameter.trim().split(' ').reverse();
  return `${name}: ${type}${annotation === '@Nullable' ? '?' : ''}`;
}

/** Returns the Kotlin override of each Java method that has no body. */
function listKotlinSignatures(javaSource: string): string[] {
  const methods = javaSource.matchAll(/^ {2}(?:public abstract )?(\w+) (\w+)\((.*)\);$/gm);
  return [...methods].map(([, returnType, name, javaParameters = '']) => {
    const parameters = listMatches(javaParameters, /[^,]+/g).map(toKotlinParameter).join(', ');
    return `override fun ${name}(${parameters})${returnType === 'void' ? '' : `: ${returnType}`}`;
  });
}

function checkModule(name: string, iosClassName: string, outputDirectory: string): string[] {
  const header = readSource(`${outputDirectory}/build/generated/ios`, `${codegenConfig.name}.h`);
  const protocol = header.match(new RegExp(`@protocol Native${name}Spec .*?@end`, 's'))?.[0] ?? '';
  const javaSpec = readSource(outputDirectory, `Native${name}Spec.java`);
  const registration = `Native${name}Spec.NAME -> ${name}Module(`;
  return [
    ...checkSignatures(listMatches(protocol, /^- [^;]+/gm), 'ios/Safelight', `${iosClassName}.mm`),
    ...checkSignatures(listKotlinSignatures(javaSpec), 'android/app/src', `${name}Module.kt`),
    ...checkSignatures([registration], 'android/app/src', 'SafelightPackage.kt'),
  ];
}

function checkComponent(name: string, iosClassName: string, outputDirectory: string): string[] {
  const javaInterface = readSource(outputDirectory, `${name}ManagerInterface.java`);
  const setters = listKotlinSignatures(javaInterface.replaceAll('(T view', `(${name}View view`));
  return [
    ...checkSignatures([`<${name}ComponentDescriptor>`], 'ios/Safelight', `${iosClassName}.mm`),
    ...checkSignatures(setters, 'android/app/src', `${name}Manager.kt`),
    ...checkSignatures([`${name}Manager()`], 'android/app/src', 'SafelightPackage.kt'),
  ];
}

/** Runs codegen and compares the text of the generated signatures with their implementations. */
export function checkCodegen(outputDirectory: string): string[] {
  runReactNativeCli(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);
  const {modulesProvider, componentProvider} = codegenConfig.ios;
  return [
    ...Object.entries(modulesProvider).flatMap(([name, iosClassName]) =>
      checkModule(name, iosClassName, outputDirectory),
    ),
    ...Object.entries(componentProvider).flatMap(([name, iosClassName]) =>
      checkComponent(name, iosClassName, outputDirectory),
    ),
  ];
}
