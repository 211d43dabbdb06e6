const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const webpack = require('webpack');
const {LOOPBACK_HOST, buildEnvironment, getListenHost} = require('../runner/environment');
const {PROJECT_ROOT} = require('../runner/paths');
const {authorizeImageRequest} = require('./imageToken');

const environment = buildEnvironment(process.env);
const {API_PORT, PREVIEW_PORT, DEV_HOST} = environment;
const CACHE_DIRECTORY = path.join(PROJECT_ROOT, 'build/cache');

// `--env release` builds the app as a release runs it: without development checks and live reload.
module.exports = ({release = false}) => ({
  mode: 'development',
  context: PROJECT_ROOT,
  entry: './dev/preview/index.js',
  output: {path: path.join(PROJECT_ROOT, 'build/preview'), publicPath: '/', pathinfo: false, clean: true},
  devtool: false,
  stats: 'errors-warnings',
  infrastructureLogging: {level: 'warn'},
  cache: {
    type: 'filesystem',
    name: release ? 'release' : 'development',
    cacheDirectory: path.join(CACHE_DIRECTORY, 'webpack'),
    buildDependencies: {config: [__filename]},
    idleTimeoutForInitialStore: 0,
  },
  watchOptions: {ignored: /node_modules/},
  optimization: {
    nodeEnv: release ? 'production' : 'development',
    sideEffects: true,
    // An edit to the app then leaves the much larger library chunk as it is.
    splitChunks: {cacheGroups: {libraries: {test: /node_modules/, name: 'libraries', chunks: 'all'}}},
  },
  // These modules require optional packages inside try blocks.
  ignoreWarnings: [{module: /MaterialCommunityIcon\.js$|vector-icons[\\/]common/}],
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: ['.web.js', '.js', '.web.ts', '.ts', '.web.tsx', '.tsx', '.json'],
  },
  module: {
    rules: [
      {
        test: /\.[jt]sx?$/,
        include: [
          path.join(PROJECT_ROOT, 'js'),
          path.join(PROJECT_ROOT, 'dev'),
          /node_modules[\\/]react-native-(calendars|swipe-gestures)[\\/]/,
        ],
        loader: 'babel-loader',
        options: {
          configFile: false,
          presets: [
            ['module:@react-native/babel-preset', {disableImportExportTransform: true, enableBabelRuntime: false}],
          ],
          plugins: ['react-native-worklets/plugin'],
        },
      },
      {test: /\.m?js$/, type: 'javascript/auto', resolve: {fullySpecified: false}},
      {test: /\.(png|ttf)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: path.join(__dirname, 'index.html')}),
    new webpack.DefinePlugin({__DEV__: !release, 'process.env.JEST_WORKER_ID': undefined}),
  ],
  devServer: {
    host: getListenHost(environment),
    port: PREVIEW_PORT,
    allowedHosts: DEV_HOST ? [DEV_HOST] : 'auto',
    static: false,
    compress: false,
    hot: false,
    devMiddleware: {etag: 'weak'},
    client: release ? false : {overlay: {warnings: false}},
    webSocketServer: release ? false : 'ws',
    proxy: [
      {
        context: ['/api/'],
        target: `http://${LOOPBACK_HOST}:${API_PORT}`,
        pathRewrite: {'^/api': ''},
        ws: true,
        onProxyReq: authorizeImageRequest,
      },
    ],
  },
});
